import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  List,
  QueryView,
  ScrollContent,
  showErrorToast,
} from '../../components/ui';
import { useConnectivity } from '../../context/connectivity';
import { useServices } from '../../context/services';
import type { SosCall } from '../sos/types';
import { OpenCallCard } from './OpenCallCard';
import { OpenCallSkeleton } from './OpenCallSkeleton';
import { useCallAction, useOpenCalls } from './queries';
import { ReachabilityWarnings } from './ReachabilityWarnings';
import { ResolveSheet } from './ResolveSheet';

export function OpenCallList(): ReactNode {
  const { t } = useTranslation('sosDesk');
  const { haptics } = useServices();
  const { isOnline } = useConnectivity();
  const query = useOpenCalls();
  const acknowledgement = useCallAction('acknowledge');
  const [resolvingCall, setResolvingCall] = useState<SosCall>();
  const isStale = !isOnline || query.isRefetchError;

  function acknowledgeCall(call: SosCall): void {
    acknowledgement
      .mutateAsync(call.id)
      .then(() => haptics.playFeedback('success'), showErrorToast);
  }

  function renderAction(call: SosCall): ReactNode {
    return call.state === 'sent' ? (
      <Button
        label={t('acknowledge')}
        isDisabled={!isOnline}
        isPending={acknowledgement.isPending && acknowledgement.variables === call.id}
        onPress={() => acknowledgeCall(call)}
      />
    ) : (
      <Button
        variant="tonal"
        icon="checkmark"
        label={t('resolve')}
        isDisabled={!isOnline}
        onPress={() => setResolvingCall(call)}
      />
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<OpenCallSkeleton />}>
        {(calls) =>
          calls.length === 0 ? (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState
                icon={isStale ? 'shield-outline' : 'shield-checkmark'}
                tone={isStale ? 'neutral' : 'success'}
                title={t(isStale ? 'noOpenCalls.staleTitle' : 'noOpenCalls.title')}
                message={t('noOpenCalls.message')}
              />
              <ReachabilityWarnings />
            </ScrollContent>
          ) : (
            <List
              // A new call remounts the list, which scrolls it to the top.
              key={Math.max(...calls.map((call) => Date.parse(call.createdAt)))}
              data={calls}
              keyExtractor={(call) => call.id}
              renderItem={({ item }) => <OpenCallCard call={item} action={renderAction(item)} />}
              ListFooterComponent={ReachabilityWarnings}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryView>
      {resolvingCall && (
        <ResolveSheet call={resolvingCall} onClose={() => setResolvingCall(undefined)} />
      )}
    </>
  );
}
