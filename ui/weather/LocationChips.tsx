import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactElement } from 'react';
import { GPS_LOCATION_ID, GPS_LOCATION_NAME } from '../../core/location/currentLocation';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  locationSelected,
  selectFixedLocations,
  selectSelectedLocation,
} from '../../state/location/locationSlice';
import { requestPosition } from '../../state/location/locationThunks';
import { ChipGroup } from '../components/ChipGroup';

/** Chooses the location that Weather Today and the nowcast are shown for. */
export function LocationChips(): ReactElement {
  const dispatch = useAppDispatch();
  const fixedLocations = useAppSelector(selectFixedLocations);
  const selectedLocation = useAppSelector(selectSelectedLocation);
  const options = [
    { key: GPS_LOCATION_ID, label: GPS_LOCATION_NAME, icon: NavigationArrowIcon },
    ...fixedLocations.map(({ id, name }) => ({ key: id, label: name })),
  ];

  function handleSelect(locationId: string): void {
    dispatch(locationSelected(locationId));
    if (locationId === GPS_LOCATION_ID) {
      void dispatch(requestPosition());
    }
  }

  return (
    <ChipGroup label="Location" options={options} selectedKey={selectedLocation.id} onSelect={handleSelect} />
  );
}
