import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  IconButton, makeStyles, MIN_TARGET, radii, Row, spacing,
} from '../../design-system';
import Body from '../layout/Body';
import PageHeading from '../layout/PageHeading';
import Screen from '../layout/Screen';
import ProfileSubmitBar from '../profile/ProfileSubmitBar';
import OnboardingMenu from './OnboardingMenu';

const STEP_NUMBERS = [1, 2, 3];

function StepHeader({ stepNumber }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="xl" style={styles.header}>
      <View style={styles.back}>
        {stepNumber > 1 && <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
      </View>
      <Row grow gap="xs" accessible role="img" aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}>
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
        ))}
      </Row>
      <OnboardingMenu />
    </Row>
  );
}

export default function OnboardingStep({
  stepNumber, title, description, form, onSubmit, children,
}) {
  return (
    <Screen header={<StepHeader stepNumber={stepNumber} />}>
      <Body gap="lg">
        <PageHeading title={title} description={description} />
        {children}
      </Body>
      <ProfileSubmitBar form={form} title={stepNumber < STEP_NUMBERS.length ? 'Continue' : 'Save profile'} onSubmit={onSubmit} />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { padding: spacing.xs },
  back: { width: MIN_TARGET },
  segment: {
    flex: 1, height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.line,
  },
  reached: { backgroundColor: colors.primary },
}));
