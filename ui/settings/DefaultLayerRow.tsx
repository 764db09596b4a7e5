import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type LayerKey, layerKeySchema } from '../../core/weather/schemas';
import { DividedList } from '../components/Divider';
import { Icon } from '../components/Icon';
import { LinkRow, ListRow } from '../components/ListRow';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import { LAYER_DEFINITIONS } from '../map/layerDefinitions';
import { SettingIcon } from './SettingIcon';

interface DefaultLayerRowProps {
  selectedLayer: LayerKey;
  onChange: (layer: LayerKey) => void;
}

const TITLE = 'Default layer';

export function DefaultLayerRow({ selectedLayer, onChange }: DefaultLayerRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(layer: LayerKey): void {
    onChange(layer);
    setIsSheetOpen(false);
  }

  return (
    <>
      <LinkRow
        icon={<SettingIcon glyph={StackIcon} />}
        title={TITLE}
        value={LAYER_DEFINITIONS[selectedLayer].label}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={TITLE} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" aria-label={TITLE}>
          <DividedList>
            {layerKeySchema.options.map((layer) => {
              const { icon, label } = LAYER_DEFINITIONS[layer];
              const isSelected = layer === selectedLayer;
              return (
                <Touchable
                  key={layer}
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => handleSelect(layer)}
                >
                  <ListRow icon={<SettingIcon glyph={icon} />} title={label}>
                    {isSelected && (
                      <Icon glyph={CheckCircleIcon} size="lg" weight="fill" color="textAccent" />
                    )}
                  </ListRow>
                </Touchable>
              );
            })}
          </DividedList>
        </View>
      </Sheet>
    </>
  );
}
