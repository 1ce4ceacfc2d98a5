import { create } from 'zustand';

export const useSideMenuStore = create(() => ({ isOpen: false }));

export function openSideMenu() {
  useSideMenuStore.setState({ isOpen: true });
}

export function closeSideMenu() {
  useSideMenuStore.setState({ isOpen: false });
}
