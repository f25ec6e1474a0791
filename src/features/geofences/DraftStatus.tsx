import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import type { Coordinate } from '../../services/device/map';
import { EditorSummary } from '../mapEditor/EditorSummary';
import { describePerimeter } from './describeGeofence';
import { MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from './polygons';

interface DraftStatusProps {
  vertices: Coordinate[];
  hasIntersection: boolean;
}

/** Describes the polygon that is being drawn, and the next step. */
export function DraftStatus({ vertices, hasIntersection }: DraftStatusProps): ReactNode {
  const { t } = useTranslation('geofences', { keyPrefix: 'editor' });
  const vertexCountText = t('cornerCount', { count: vertices.length });
  useAnnouncement(hasIntersection ? t('selfIntersecting') : undefined);

  if (hasIntersection) {
    return (
      <EditorSummary
        icon="warning"
        tone="error"
        title={t('selfIntersecting')}
        message={t('selfIntersectingMessage')}
      />
    );
  }
  if (vertices.length < MIN_VERTEX_COUNT) {
    return (
      <EditorSummary
        icon="scan-outline"
        title={vertices.length === 0 ? t('start') : vertexCountText}
        message={t('startHint', { count: MIN_VERTEX_COUNT })}
      />
    );
  }
  const isAtLimit = vertices.length >= MAX_VERTEX_COUNT;
  return (
    <EditorSummary
      icon="scan-outline"
      title={joinDetails(vertexCountText, describePerimeter(vertices))}
      message={isAtLimit ? t('cornerLimit', { count: MAX_VERTEX_COUNT }) : t('editHint')}
    />
  );
}
