import { useController } from 'react-hook-form';
import Field from '../form/Field';
import RadiusSlider from '../form/RadiusSlider';
import AvailabilityGrid from '../golfers/AvailabilityGrid';
import CityField from '../places/CityField';

export default function ScheduleFields({ form }) {
  const { field: radius } = useController({ control: form.control, name: 'radiusKm' });
  const { field: availability } = useController({ control: form.control, name: 'availability' });
  return (
    <>
      <CityField form={form} name="home" label="Home area" hint="Other golfers see only a rough distance." />
      <RadiusSlider label="Travel radius" value={radius.value} onChange={radius.onChange} />
      <Field label="When you play" hint="Golfers who are free at the same times rank higher in Match.">
        <AvailabilityGrid label="When you play" value={availability.value} onChange={availability.onChange} />
      </Field>
    </>
  );
}
