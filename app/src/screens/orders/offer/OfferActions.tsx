import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { OfferResponse } from '../../../api/generated';
import {
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useWithdrawOfferMutation,
} from '../../../api/offers';
import { Button } from '../../../components/controls/Button';
import { showToast } from '../../../components/feedback/toast';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';

interface OfferActionsProps {
  offer: OfferResponse;
  /** Sizes the buttons for a card instead of the action bar. */
  isCompact?: boolean;
}

export function hasOfferActions(offer: OfferResponse): boolean {
  return offer.status === 'pending' || offer.projectId !== null;
}

export function OfferActions({ offer, isCompact }: OfferActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAuthor = useAccount().id === offer.performerId;
  const { projectId } = offer;

  if (projectId) {
    return (
      <Button
        label={t('offers.openProject')}
        variant={isCompact ? 'solid' : 'primary'}
        isCompact={isCompact}
        onPress={() => navigation.navigate('ProjectDetail', { projectId })}
      />
    );
  }
  return isAuthor ? (
    <AuthorActions offer={offer} isCompact={isCompact} />
  ) : (
    <ClientActions offer={offer} isCompact={isCompact} />
  );
}

function ClientActions({ offer, isCompact }: OfferActionsProps) {
  const { t, formatPrice } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const [acceptOffer] = useAcceptOfferMutation();
  const [declineOffer] = useDeclineOfferMutation();
  const name = offer.performer.displayName;

  async function startProject() {
    const { projectId } = await acceptOffer({
      offerId: offer.id,
      offerAcceptRequest: { expectedPrice: offer.price },
    }).unwrap();
    showToast('success', t('offers.accept.done'));
    if (projectId) navigation.navigate('ProjectDetail', { projectId });
  }

  function confirmAccepting() {
    openSheet(
      <ConfirmSheet
        icon={Handshake}
        title={t('offers.accept.title', { price: formatPrice(offer.price) })}
        message={t('offers.accept.message', { name })}
        confirmLabel={t('offers.accept.action')}
        onConfirm={startProject}
      />,
    );
  }

  function confirmDeclining() {
    openSheet(
      <ConfirmSheet
        icon={X}
        isDestructive
        title={t('offers.decline.title')}
        message={t('offers.decline.message', { name })}
        confirmLabel={t('common.decline')}
        onConfirm={() => declineOffer({ offerId: offer.id }).unwrap()}
      />,
    );
  }

  return (
    <>
      <Button
        label={t('common.decline')}
        variant="secondary"
        isCompact={isCompact}
        requiresConnection
        onPress={confirmDeclining}
      />
      <Button
        label={t('common.accept')}
        variant={isCompact ? 'solid' : 'primary'}
        isCompact={isCompact}
        requiresConnection
        onPress={confirmAccepting}
      />
    </>
  );
}

function AuthorActions({ offer, isCompact }: OfferActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const [withdrawOffer] = useWithdrawOfferMutation();

  function confirmWithdrawal() {
    openSheet(
      <ConfirmSheet
        icon={Undo}
        isDestructive
        title={t('offers.withdraw.title')}
        message={t('offers.withdraw.message')}
        confirmLabel={t('common.withdraw')}
        onConfirm={() => withdrawOffer({ offerId: offer.id }).unwrap()}
      />,
    );
  }

  return (
    <>
      <Button
        label={t('common.withdraw')}
        variant="secondary"
        isCompact={isCompact}
        requiresConnection
        onPress={confirmWithdrawal}
      />
      <Button
        label={t('common.edit')}
        variant={isCompact ? 'solid' : 'primary'}
        isCompact={isCompact}
        requiresConnection
        onPress={() => navigation.navigate('EditOffer', { offerId: offer.id })}
      />
    </>
  );
}
