import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import {
  Button, makeStyles, radii, Row, spacing,
} from '../../design-system';
import useOnline from '../../hooks/useOnline';
import Body from '../layout/Body';
import SafetyMenu from '../safety/SafetyMenu';
import GolferCard from './GolferCard';
import SwipeCard from './SwipeCard';

/** Pins the front card, so that a refetch or a failed swipe cannot replace it just before a tap. */
function useFrontCandidate(candidates) {
  const [frontId, setFrontId] = useState(null);
  const front = candidates.find(({ id }) => id === frontId) ?? candidates[0];
  if (front.id !== frontId) setFrontId(front.id);
  return front;
}

/** `candidates` must not be empty. `onSwipe` receives the candidate and the action. */
export default function CandidateStack({ query, candidates, onSwipe }) {
  const styles = useStyles();
  const { haptics } = useDevice();
  const online = useOnline();
  const scrollRef = useRef(null);
  const frontCardRef = useRef(null);
  // Part of each card's key: a card restored after a failed swipe remounts at the centre.
  const [swipeCounts, setSwipeCounts] = useState({});
  const front = useFrontCandidate(candidates);
  const next = candidates.find((candidate) => candidate !== front);

  const completeSwipe = (candidate, action) => {
    haptics.playTap();
    scrollRef.current?.scrollTo({ y: 0 });
    setSwipeCounts((counts) => ({ ...counts, [candidate.id]: (counts[candidate.id] ?? 0) + 1 }));
    onSwipe(candidate, action);
  };

  const renderCard = (candidate) => (
    <SwipeCard
      key={`${candidate.id}:${swipeCounts[candidate.id] ?? 0}`}
      ref={candidate === front ? frontCardRef : null}
      isBehind={candidate !== front}
      disabled={!online}
      onSwipe={(action) => completeSwipe(candidate, action)}
    >
      <GolferCard golfer={candidate} />
      {candidate === front && <SafetyMenu golfer={candidate} color="onPhoto" style={styles.menu} />}
    </SwipeCard>
  );

  return (
    <>
      <Body ref={scrollRef} query={query} contentContainerStyle={styles.content}>
        <View style={styles.cards}>{[next, front].filter(Boolean).map(renderCard)}</View>
      </Body>
      <Row gap="md" style={styles.buttons}>
        <Button grow requiresNetwork variant="secondary" icon="close" title="Pass" onPress={() => frontCardRef.current.swipeOut('pass')} />
        <Button grow requiresNetwork icon="golf" title="Connect" onPress={() => frontCardRef.current.swipeOut('connect')} />
      </Row>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  cards: { flexGrow: 1 },
  menu: {
    position: 'absolute', top: spacing.sm, left: spacing.sm, borderRadius: radii.round, backgroundColor: colors.scrim,
  },
  buttons: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
