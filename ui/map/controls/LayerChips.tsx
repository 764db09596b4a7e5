import type { ReactElement } from 'react';
import { layerKeySchema } from '../../../core/weather/schemas';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { layerSelected, selectIsNowcastVisible, selectLayer } from '../../../state/map/mapSlice';
import { ChipGroup } from '../../components/ChipGroup';
import { LAYER_DEFINITIONS } from '../layerDefinitions';

const OPTIONS = layerKeySchema.options.map((key) => ({ key, ...LAYER_DEFINITIONS[key] }));

export function LayerChips(): ReactElement {
  const dispatch = useAppDispatch();
  const layer = useAppSelector(selectLayer);
  const isNowcastVisible = useAppSelector(selectIsNowcastVisible);
  return (
    <ChipGroup
      label="Map layer"
      options={OPTIONS}
      selectedKey={isNowcastVisible ? undefined : layer}
      onSelect={(key) => dispatch(layerSelected(key))}
      isFloating
    />
  );
}
