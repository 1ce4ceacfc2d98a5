import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';

import { OverlayContext } from '../../context/OverlayContext';

/**
 * Renders `children` in `OverlayProvider`, with the navigation, route and form contexts of the caller.
 *
 * @param {{onDismiss: () => void, children: React.ReactNode}} props `onDismiss` runs when the caller's screen loses focus.
 */
export default function Portal({ onDismiss, children }) {
  const id = useId();
  const { setLayer, removeLayer } = useContext(OverlayContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useFormContext();

  useLayoutEffect(() => {
    setLayer(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {form ? <FormProvider {...form}>{children}</FormProvider> : children}
        </NavigationRouteContext>
      </NavigationContext>,
    );
  }, [children, form, id, navigation, route, setLayer]);

  useLayoutEffect(() => () => removeLayer(id), [id, removeLayer]);

  useEffect(() => navigation?.addListener('blur', () => onDismiss()), [navigation, onDismiss]);

  return null;
}
