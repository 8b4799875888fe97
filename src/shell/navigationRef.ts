import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from '../features/routes';

/** For opening a screen from outside any screen. */
export const navigationRef = createNavigationContainerRef<Routes>();
