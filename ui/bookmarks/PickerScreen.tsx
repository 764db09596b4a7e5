import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Coordinate } from '../../core/geography/coordinate';
import { isInSingapore, SINGAPORE_CENTER } from '../../core/geography/singapore';
import type { MapCamera } from '../../platform/map';
import { addBookmark } from '../../state/bookmarks/bookmarkThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectGpsPosition } from '../../state/location/locationSlice';
import { SPACING } from '../../theme/metrics';
import { Button } from '../components/Button';
import { Column } from '../components/Flex';
import { SheetSurface } from '../components/Sheet';
import { useLayout } from '../hooks/useLayout';
import { NEIGHBORHOOD_ZOOM } from '../map/camera/cameraGeometry';
import { NameField } from './NameField';
import { PickerHeading } from './PickerHeading';
import { PickerMap } from './PickerMap';
import { RainAlertSwitch } from './RainAlertSwitch';
import { useNameField } from './useNameField';
import { usePickerExit } from './usePickerExit';

const OVERVIEW_CAMERA: MapCamera = { center: SINGAPORE_CENTER, zoom: 10 };
/** With less height above the keyboard, the form drops its title and switch to keep the pin in view. */
const MIN_FULL_FORM_HEIGHT = 480;

/** Starts at the long-pressed point in the route's `lat` and `lon`, else at the GPS position. */
function useInitialCamera(): MapCamera {
  const { lat, lon } = useLocalSearchParams();
  const gpsPosition = useAppSelector(selectGpsPosition);
  const pressedCoordinate: Coordinate = { lat: Number(lat), lon: Number(lon) };
  const center = isInSingapore(pressedCoordinate) ? pressedCoordinate : gpsPosition;
  return center === null ? OVERVIEW_CAMERA : { center, zoom: NEIGHBORHOOD_ZOOM };
}

export function PickerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const [layout, handleLayout] = useLayout();
  const initialCamera = useInitialCamera();
  const [coordinate, setCoordinate] = useState(initialCamera.center);
  const [rainAlert, setRainAlert] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const nameField = useNameField('');
  const isFullForm = layout === undefined || layout.height >= MIN_FULL_FORM_HEIGHT;
  usePickerExit({ isSaved, hasTypedName: nameField.text.trim() !== '' });

  function handleSave(): void {
    const name = nameField.submitName();
    if (name !== undefined && !isSaved) {
      setIsSaved(dispatch(addBookmark({ ...coordinate, name, rainAlert })));
    }
  }

  return (
    // The keyboard covers the home indicator, so the offset takes that inset back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <Column $grow onLayout={handleLayout}>
        <PickerMap initialCamera={initialCamera} onCoordinateChange={setCoordinate} />
        <SheetSurface>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          >
            <Column $gap="md" $padding="lg" style={{ paddingBottom: SPACING.xs }}>
              <PickerHeading coordinate={coordinate} hasTitle={isFullForm} />
              <NameField field={nameField} onSubmit={handleSave} />
            </Column>
            {isFullForm && <RainAlertSwitch isOn={rainAlert} onChange={setRainAlert} />}
            <Column $padding="lg" style={{ paddingTop: SPACING.xs }}>
              <Button label="Save" onPress={handleSave} />
            </Column>
          </ScrollView>
        </SheetSurface>
      </Column>
    </KeyboardAvoidingView>
  );
}
