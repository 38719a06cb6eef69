import { signOut } from '../store/authThunks';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that ends the session and wipes the client's data from the device. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  return () => dispatch(signOut());
}
