import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  getForeignFlowRoute,
  listMarkersRoute,
  type Asset,
  type ChartLayer,
  type ChartSettings,
  type ForeignFlowColumns,
  type Marker,
} from '@phin/core';

import { useApi } from '../../../api';
import { getLayerRestriction } from './layerRestriction';

const LAYER_REFETCH_INTERVAL_MS = 120_000;

/** Why a layer that is switched on draws nothing. */
export type LayerProblem = 'failed' | 'empty';

export interface ChartLayerData {
  markers: readonly Marker[];
  foreignFlow: ForeignFlowColumns | undefined;
  problems: Record<ChartLayer, LayerProblem | null>;
}

function getLayerProblem(query: UseQueryResult, hasItems: boolean): LayerProblem | null {
  if (query.data === undefined) return query.isError ? 'failed' : null;
  return hasItems ? null : 'empty';
}

/** Loads the layers that are switched on and apply to the asset and timeframe. */
export function useChartLayers({ symbol, kind }: Asset, { layers, timeframe }: ChartSettings): ChartLayerData {
  const api = useApi();
  const isShown = (layer: ChartLayer): boolean =>
    layers.includes(layer) && !getLayerRestriction(layer, kind, timeframe);
  const isNewsShown = isShown('news');
  const isFundShown = isShown('fund');
  const isFlowShown = isShown('foreignFlow');

  const markersQuery = useQuery({
    queryKey: ['markers', symbol],
    queryFn: ({ signal }) => api.callRoute(listMarkersRoute, { query: { symbol }, signal }),
    enabled: isNewsShown || isFundShown,
    refetchInterval: LAYER_REFETCH_INTERVAL_MS,
  });
  const flowQuery = useQuery({
    queryKey: ['foreignFlow', symbol],
    queryFn: ({ signal }) => api.callRoute(getForeignFlowRoute, { query: { symbol }, signal }),
    enabled: isFlowShown,
    refetchInterval: LAYER_REFETCH_INTERVAL_MS,
  });

  const markers = useMemo(
    () => (markersQuery.data?.markers ?? []).filter((marker) => (marker.kind === 'news' ? isNewsShown : isFundShown)),
    [markersQuery.data, isNewsShown, isFundShown],
  );
  const markerKinds = new Set(markers.map((marker) => marker.kind));
  const hasFlow = Boolean(flowQuery.data?.t.length);

  return {
    markers,
    foreignFlow: isFlowShown && hasFlow ? flowQuery.data : undefined,
    problems: {
      news: isNewsShown ? getLayerProblem(markersQuery, markerKinds.has('news')) : null,
      fund: isFundShown ? getLayerProblem(markersQuery, markerKinds.has('fund')) : null,
      foreignFlow: isFlowShown ? getLayerProblem(flowQuery, hasFlow) : null,
    },
  };
}
