import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow } from '../../design-system';

export default function InstructorRow({ instructor, hasProfile = true }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar golfer={instructor} />}
      title={instructor.displayName}
      subtitle={instructor.isInstructor ? 'Verified instructor' : 'Instructor'}
      onPress={hasProfile ? () => navigation.navigate('Golfer', { id: instructor.id }) : undefined}
    />
  );
}
