import AcademyScreen from '../../screens/academy/AcademyScreen';

export default {
  tab: {
    name: 'Academy', icon: 'school', path: 'academy', component: AcademyScreen,
  },
  screens: [],
};
