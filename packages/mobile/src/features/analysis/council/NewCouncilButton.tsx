import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsOnline } from '../../../api';
import { Button, type ButtonProps } from '../../../ui';
import { useRequireSignIn } from '../../account/useRequireSignIn';
import { KIND_ICONS } from '../appearance';
import { useRunPrice } from '../runs/useRunPrice';

interface NewCouncilButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'style'> {
  symbol?: string;
}

/** Opens the form of a new session. Nothing is charged until that form is submitted. */
export function NewCouncilButton({ symbol, ...buttonProps }: NewCouncilButtonProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const { priceLabel } = useRunPrice('council');

  function openForm(): void {
    if (requireSignIn('analysis')) navigation.navigate('NewCouncil', { symbol });
  }

  return (
    <Button icon={KIND_ICONS.council} detail={priceLabel} isDisabled={!isOnline} onPress={openForm} {...buttonProps} />
  );
}
