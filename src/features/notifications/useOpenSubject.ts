import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { NotificationSubject } from './subjects';

export function useOpenSubject(): (subject: NotificationSubject | undefined) => void {
  const navigation = useNavigation();

  // `push` keeps an open screen of the same route, and any text that was typed in it.
  return useCallback(
    (subject) => {
      switch (subject?.type) {
        case 'alarm':
          return navigation.dispatch(StackActions.push('AlarmDetail', { alarmId: subject.id }));
        case 'alarms':
          return navigation.dispatch(StackActions.push('Alarms'));
        case 'notice':
          return navigation.dispatch(StackActions.push('NoticeDetail', { noticeId: subject.id }));
        case 'sos':
          return navigation.dispatch(StackActions.popTo('Tabs', { screen: 'SosDesk' }));
      }
    },
    [navigation],
  );
}
