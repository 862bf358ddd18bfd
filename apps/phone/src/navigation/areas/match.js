import MatchListener from '../../components/match/MatchListener';

export default {
  tab: {
    name: 'Match', icon: 'people', path: 'match', load: () => require('../../screens/match/MatchScreen'),
  },
  screens: [
    { name: 'Connections', path: 'connections', load: () => require('../../screens/match/ConnectionsScreen') },
    { name: 'Golfer', path: 'golfers/:id', load: () => require('../../screens/match/GolferScreen') },
  ],
  Listener: MatchListener,
};
