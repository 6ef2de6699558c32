import { CommonActions, useNavigation } from '@react-navigation/native';
import { CAPTURE_ROUTES } from './routes';

/** Closes every screen of a capture, and opens its question if one was saved. */
export function useLeaveCapture(): (savedId?: string) => void {
  const navigation = useNavigation();
  return (savedId) =>
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => !CAPTURE_ROUTES.includes(name)),
        ...(savedId ? [{ name: 'Question', params: { id: savedId } }] : []),
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
