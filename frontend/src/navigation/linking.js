import { getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';
import { ROUTES } from './routes.js';

const INHERITED_PARAMS = ['surveyId', 'vesselId', 'phase', 'imo'];

function findParentRoute({ name, params = {} }) {
  const { surveyId, vesselId } = params;
  if (surveyId && vesselId) return { name: 'SurveyEntry', params: { surveyId } };
  const inheritedEntries = Object.entries(params).filter(([key]) => INHERITED_PARAMS.includes(key));
  return (
    ROUTES[name].parent && {
      name: ROUTES[name].parent,
      params: Object.fromEntries(inheritedEntries),
    }
  );
}

function buildStack(route) {
  return route ? [...buildStack(findParentRoute(route)), route] : [];
}

export const LINKING = {
  // Paths give the browser its history and reload. On a phone an incoming URL is a file, not a route.
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    screens: Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path])),
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    return state && { routes: buildStack(state.routes[0]) };
  },
};
