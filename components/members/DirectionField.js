import { useTranslation } from 'react-i18next';
import { ADJUSTMENT_DIRECTIONS } from '../../domain/members/schemas.js';
import { useFormField } from '../../hooks/useFormField';
import { SegmentedControl } from '../ui/SegmentedControl';

export function DirectionField() {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('direction');
  const options = ADJUSTMENT_DIRECTIONS.map((direction) => ({
    value: direction,
    label: t(`members.adjust.directions.${direction}`),
  }));
  return <SegmentedControl options={options} value={value} onChange={setValue} />;
}
