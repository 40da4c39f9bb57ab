/** @file The five tabs. */

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ActivityScreen } from '../pages/Activity/ActivityScreen';
import { HeartScreen } from '../pages/Heart/HeartScreen';
import { MoreScreen } from '../pages/More/MoreScreen';
import { NotificationRouter } from '../pages/Reminders/NotificationRouter';
import { SleepScreen } from '../pages/Sleep/SleepScreen';
import { TodayScreen } from '../pages/Today/TodayScreen';
import { ActiveWorkoutBar } from '../pages/Workout/ActiveWorkoutBar';
import { ResumeWorkoutSheet } from '../pages/Workout/ResumeWorkoutSheet';
import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => (
    <>
      <ActiveWorkoutBar />
      <ResumeWorkoutSheet />
      <NotificationRouter />
      <TabBar {...props} />
    </>
  ),
  screens: {
    Today: TodayScreen,
    Sleep: SleepScreen,
    Heart: HeartScreen,
    Activity: ActivityScreen,
    More: MoreScreen,
  },
});
