import { useNavigationContainerRef } from 'expo-router';

/**
 * Returns the function that leaves only the first screen in the history. Unlike `router`, it works
 * while the stack is unmounted, whose history would otherwise reopen a screen that crashed.
 */
export function useResetNavigation(): () => void {
  const navigation = useNavigationContainerRef();
  return () => {
    const state = navigation.getRootState();
    // Keeping each key keeps the root layout mounted.
    navigation.resetRoot({
      ...state,
      routes: state.routes.map(({ key, name }) => ({ key, name })),
    });
  };
}
