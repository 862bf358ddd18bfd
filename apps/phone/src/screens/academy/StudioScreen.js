import OfferingList from '../../components/academy/OfferingList';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import useMe from '../../hooks/useMe';
import usePagedQuery from '../../hooks/usePagedQuery';
import { ACADEMY_KEY, listOwnOfferings } from '../../services/academyService';

export default function StudioScreen({ navigation }) {
  const { isInstructor } = useMe();
  const query = usePagedQuery([...ACADEMY_KEY, 'studio'], 'offerings', listOwnOfferings);
  return (
    <Screen title="Studio">
      <OfferingList
        query={query}
        empty={{
          icon: 'easel-outline',
          title: 'Nothing offered yet',
          body: 'Describe a lesson, a clinic or a coaching package, then add the times that golfers can book.',
        }}
      />
      <ActionBar
        note={!isInstructor && 'Only verified instructors can offer lessons'}
        action={isInstructor
          ? { title: 'New offering', icon: 'add', onPress: () => navigation.navigate('OfferingEditor') }
          : { title: 'Apply to teach', onPress: () => navigation.navigate('Apply', { role: 'instructor' }) }}
      />
    </Screen>
  );
}
