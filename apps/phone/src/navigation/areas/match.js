import MatchScreen from '../../screens/match/MatchScreen';

export default {
  tab: {
    name: 'Match', icon: 'people', path: 'match', component: MatchScreen,
  },
  screens: [],
};
