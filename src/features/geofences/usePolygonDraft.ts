import { useState } from 'react';

import type { Coordinate } from '../../services/device/map';
import { insertVertex, MAX_VERTEX_COUNT } from './polygons';

interface PolygonDraft {
  vertices: Coordinate[];
  hasChanges: boolean;
  addVertex: (vertex: Coordinate) => void;
  moveVertex: (index: number, vertex: Coordinate) => void;
  clearVertices: () => void;
  undoChange: () => void;
}

/** The vertices of a polygon that is being edited, with an undo history. */
export function usePolygonDraft(initialVertices: Coordinate[]): PolygonDraft {
  const [history, setHistory] = useState([initialVertices]);
  const vertices = history[history.length - 1]!;
  // A new outline is drawn in order; a saved one gains vertices on its nearest edge.
  const isNewOutline = history.some((entry) => entry.length === 0);
  const pushEntry = (entry: Coordinate[]) => setHistory([...history, entry]);

  return {
    vertices,
    hasChanges: history.length > 1,
    addVertex(vertex) {
      const isDuplicate = vertices.some(([lng, lat]) => lng === vertex[0] && lat === vertex[1]);
      if (isDuplicate || vertices.length >= MAX_VERTEX_COUNT) return;
      pushEntry(isNewOutline ? [...vertices, vertex] : insertVertex(vertices, vertex));
    },
    moveVertex: (movedIndex, movedVertex) =>
      pushEntry(vertices.map((vertex, index) => (index === movedIndex ? movedVertex : vertex))),
    clearVertices: () => pushEntry([]),
    undoChange: () => setHistory(history.slice(0, Math.max(1, history.length - 1))),
  };
}
