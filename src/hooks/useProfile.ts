import type { Profile } from '@muhasabah/core';
import { profileChanged } from '../store/profile';
import { useAppDispatch, useAppSelector } from './useStore';

export const useProfile = () => {
  const dispatch = useAppDispatch();
  return {
    profile: useAppSelector(state => state.profile),
    changeProfile: (change: Partial<Profile>) => {
      dispatch(profileChanged(change));
    },
  };
};
