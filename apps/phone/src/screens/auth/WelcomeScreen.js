import { StyleSheet } from 'react-native';
import CourseIllustration from '../../components/auth/CourseIllustration';
import Body from '../../components/layout/Body';
import Screen from '../../components/layout/Screen';
import LegalLinks from '../../components/legal/LegalLinks';
import {
  Button, Column, spacing, Text,
} from '../../design-system';

export default function WelcomeScreen({ navigation }) {
  return (
    <Screen header={null}>
      <Body gap="sm">
        <Column gap="xs" style={styles.heading}>
          <Text variant="display" color="primary" role="heading" center>Teeward</Text>
          <Text color="muted" center>{'Find your people. Fill your foursome.\nBook a lesson and trade your gear.'}</Text>
        </Column>
        <CourseIllustration style={styles.illustration} />
        <Button title="Create account" onPress={() => navigation.navigate('SignUp')} />
        <Button variant="secondary" title="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <LegalLinks justify="center" />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.lg },
  illustration: { flexGrow: 5, minHeight: 250, marginHorizontal: -spacing.lg },
});
