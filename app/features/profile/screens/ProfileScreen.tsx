import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useArea } from '@app/features/areas';
import { useExternalLinks } from '@app/hooks/useExternalLinks';
import { useLocalizedName } from '@app/i18n';
import type { ScreenProps } from '@app/navigation/routes';
import { selectUser, useAppSelector } from '@app/redux';
import { tileColors } from '@app/theme';

import { AccountCard } from '../components/AccountCard';
import { CallSupportRow } from '../components/CallSupportRow';
import { DataExportRow } from '../components/DataExportRow';
import { DeletionRow } from '../components/DeletionRow';
import { LanguageRow } from '../components/LanguageRow';
import { SignOutButton } from '../components/SignOutButton';

export function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const getName = useLocalizedName();
  const { openPrivacyNotice } = useExternalLinks();
  const user = useAppSelector(selectUser);
  const area = useArea(user?.areaId);
  return (
    <ScreenLayout header={{ title: t('profile.title'), variant: 'large' }}>
      {user && <AccountCard user={user} />}
      <ListSection header={t('profile.settings')} hasIconTiles>
        <ListRow
          title={t('profile.area')}
          value={area && getName(area)}
          aria-label={area && `${t('profile.area')}: ${getName(area)}`}
          leading={
            <IconTile icon="map-marker-outline" color={tileColors.green} />
          }
          hasChevron
          onPress={() => navigation.navigate('AreaSelect')}
        />
        <LanguageRow />
        <CallSupportRow />
      </ListSection>
      <ListSection
        header={t('profile.yourData')}
        footer={t('profile.dataFooter')}
        hasIconTiles
      >
        <ListRow
          title={t('common.privacyNotice')}
          leading={
            <IconTile icon="shield-lock-outline" color={tileColors.amber} />
          }
          hasChevron
          onPress={openPrivacyNotice}
        />
        <DataExportRow />
        <DeletionRow />
      </ListSection>
      <ListSection>
        <SignOutButton />
      </ListSection>
    </ScreenLayout>
  );
}
