import {
  type CommonNavigationAction,
  type NavigationAction,
  type Router,
  StackActions,
  type StackActionType,
  type StackNavigationState,
} from '@react-navigation/native';

import type { RootParams } from '../screens/routes';
import { getResourceId } from './routes';

type StackState = StackNavigationState<RootParams>;
type StackAction = CommonNavigationAction | StackActionType;
type NavigateAction = Extract<StackAction, { type: 'NAVIGATE' }>;

/** Adds the app's rules to the stack's `router`, so that they also hold for `sprava://` links. */
export function extendStackRouter<Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const resolvedAction = resolveAction(state, action as StackAction);
      if (!resolvedAction) return state;
      return router.getStateForAction(state, resolvedAction as Action, options);
    },

    getRehydratedState(state, options) {
      // A link that arrives during sign-in is restored alone, with no destination for its back button.
      const lacksHome = options.routeNames.includes('Home') && state.routes[0]?.name !== 'Home';
      if (!lacksHome || state.stale === false) return router.getRehydratedState(state, options);
      return router.getRehydratedState({ routes: [{ name: 'Home' }, ...state.routes] }, options);
    },
  };
}

/** Returns null for an `action` that must be ignored. */
function resolveAction(state: StackState, action: StackAction): StackAction | null {
  if (action.type === 'NAVIGATE') return resolveNavigateAction(state, action);
  const { type, source } = action;
  if (!source || (type !== 'GO_BACK' && type !== 'REPLACE')) return action;

  // A request can finish after its screen was closed or covered. Without a `target`, these two
  // actions would remove the top screen instead of `source`.
  if (!state.routes.some(({ key }) => key === source)) return null;
  return { ...(type === 'GO_BACK' ? StackActions.pop() : action), source, target: state.key };
}

function resolveNavigateAction({ routes }: StackState, action: NavigateAction): StackAction {
  const { payload } = action;
  if (payload.name === 'Home') return { ...action, payload: { ...payload, pop: true } };

  // Reusing the screen of another resource would keep its state and remove it from the history.
  const openRoute = routes.findLast(({ name }) => name === payload.name);
  const isOtherResource = openRoute && getResourceId(openRoute) !== getResourceId(payload);
  return isOtherResource ? StackActions.push(payload.name, payload.params) : action;
}
