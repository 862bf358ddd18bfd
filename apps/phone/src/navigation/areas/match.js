import MatchListener from '../../components/match/MatchListener';
import ConnectionsScreen from '../../screens/match/ConnectionsScreen';
import GolferScreen from '../../screens/match/GolferScreen';
import MatchScreen from '../../screens/match/MatchScreen';

export default {
  tab: {
    name: 'Match', icon: 'people', path: 'match', component: MatchScreen,
  },
  screens: [
    { name: 'Connections', path: 'connections', component: ConnectionsScreen },
    { name: 'Golfer', path: 'golfers/:id', component: GolferScreen },
  ],
  Listener: MatchListener,
};
