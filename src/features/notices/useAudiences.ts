import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SheetOption } from '../../components/ui';
import { useApi } from '../../context/api';
import { useCurrentUser } from '../../context/authentication';
import { queryKeys } from '../../lib/queryKeys';
import { fetchAllPages, unwrapData } from '../../services/api/client';

interface Audiences {
  /** The user's company, all companies (value null), then the other companies once loaded. */
  options: SheetOption<string | null>[];
  getAudienceName: (companyId: string | null) => string;
  error: Error | null;
  reloadCompanies: () => void;
}

export function useAudiences(): Audiences {
  const { t } = useTranslation('notices');
  const api = useApi();
  const user = useCurrentUser();
  const {
    data: companies = [],
    error,
    refetch,
  } = useQuery({
    queryKey: queryKeys.companies,
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) =>
        unwrapData(api.GET('/companies', { params: { query: { cursor } }, signal })),
      ),
  });

  const options = [
    { value: user.companyId, title: user.companyName ?? '', subtitle: t('compose.ownCompany') },
    { value: null, title: t('allCompanies') },
    ...companies
      .filter(({ id }) => id !== user.companyId)
      .map(({ id, name }) => ({ value: id, title: name })),
  ];

  return {
    options,
    getAudienceName: (companyId) => options.find(({ value }) => value === companyId)?.title ?? '',
    error,
    reloadCompanies: () => void refetch(),
  };
}
