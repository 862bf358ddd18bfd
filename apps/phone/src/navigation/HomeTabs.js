import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ScreenErrorBoundary from '../components/layout/ScreenErrorBoundary';
import { tabs } from './areas';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar tabs={tabs} {...props} />;

export default function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={ScreenErrorBoundary}
      tabBar={renderTabBar}
    >
      {tabs.map(({ name, load }) => (
        <Tabs.Screen key={name} name={name} getComponent={() => load().default} />
      ))}
    </Tabs.Navigator>
  );
}
