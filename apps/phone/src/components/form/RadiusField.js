import Slider from '@react-native-community/slider';
import { RADIUS_KM } from '@teeward/rules/golfers/limits';
import { useController } from 'react-hook-form';
import { useTheme } from '../../context/ThemeContext';
import {
  Column, MIN_TARGET, Row, Text,
} from '../../design-system';

export default function RadiusField({ form, label }) {
  const { field: { value, onChange } } = useController({ control: form.control, name: 'radiusKm' });
  const { colors } = useTheme();
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="label" color="primary">{`${value} km`}</Text>
      </Row>
      <Slider
        aria-label={label}
        aria-valuemin={RADIUS_KM.min}
        aria-valuemax={RADIUS_KM.max}
        aria-valuenow={value}
        minimumValue={RADIUS_KM.min}
        maximumValue={RADIUS_KM.max}
        step={5}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.fieldLine}
        thumbTintColor={colors.primary}
        style={{ minHeight: MIN_TARGET }}
      />
    </Column>
  );
}
