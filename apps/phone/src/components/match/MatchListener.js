import { useSocketEvent } from '../../context/SocketContext';
import MatchedSheet from './MatchedSheet';
import useMatchQueue from './useMatchQueue';

/** Shows the Matched sheet over whichever screen is open. */
export default function MatchListener() {
  const { currentMatch, addMatch, dismissMatch } = useMatchQueue();
  useSocketEvent('conversation:matched', ({ connection }) => addMatch(connection));
  if (!currentMatch) return null;
  return (
    <MatchedSheet
      key={currentMatch.id}
      connection={currentMatch}
      onClose={() => dismissMatch(currentMatch.id)}
    />
  );
}
