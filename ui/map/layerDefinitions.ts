import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { DotsNineIcon } from 'phosphor-react-native/src/icons/DotsNine';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { ThermometerSimpleIcon } from 'phosphor-react-native/src/icons/ThermometerSimple';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { LayerKey } from '../../core/weather/schemas';
import type { WeatherSourceKey } from '../../core/weather/weatherCache';
import type { IconGlyph } from '../components/Icon';

interface LayerDefinition {
  label: string;
  /** Says what the markers' numbers are. */
  caption: string;
  icon: IconGlyph;
  sourceKey: WeatherSourceKey;
}

export const LAYER_DEFINITIONS: Record<LayerKey, LayerDefinition> = {
  psi: { label: 'PSI', caption: 'PSI', icon: GaugeIcon, sourceKey: 'regions' },
  pm25: { label: 'PM2.5', caption: '1-hr PM2.5, µg/m³', icon: DotsNineIcon, sourceKey: 'regions' },
  visibility: { label: 'Visibility', caption: 'Visibility, km', icon: EyeIcon, sourceKey: 'visibility' },
  wind: { label: 'Wind', caption: 'Wind, km/h', icon: WindIcon, sourceKey: 'wind' },
  humidity: { label: 'Humidity', caption: 'Humidity, %', icon: DropIcon, sourceKey: 'humidity' },
  rainfall: { label: 'Rainfall', caption: 'Rain in 5 min, mm', icon: CloudRainIcon, sourceKey: 'rainfall' },
  temperature: {
    label: 'Temperature',
    caption: 'Temperature, °C',
    icon: ThermometerSimpleIcon,
    sourceKey: 'temperature',
  },
};
