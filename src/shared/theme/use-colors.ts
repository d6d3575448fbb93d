import { createContext, useContext } from 'react';
import { LIGHT_COLORS, type Colors } from './colors';

/** A context, so that the app subscribes to the system's appearance once and not in every `Text`. */
export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
