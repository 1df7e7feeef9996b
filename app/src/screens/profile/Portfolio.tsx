import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/controls/TextButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { PhotoLink } from '../../components/photos/PhotoLink';
import { Row } from '../../components/primitives/Flex';
import { useTranslation } from '../../i18n/useTranslation';
import { radius, spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../routes';

const COLUMN_COUNT = 3;

export function PortfolioScreen({ route }: RootScreenProps<'Portfolio'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.fields.portfolio')}>
      <ScrollContent>
        <PortfolioGrid urls={route.params.urls} />
      </ScrollContent>
    </Screen>
  );
}

/** The first row of a portfolio. */
export function PortfolioSection({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (urls.length === 0) return null;
  return (
    <Section
      title={t('profile.fields.portfolio')}
      action={
        urls.length > COLUMN_COUNT && (
          <TextButton
            label={t('profile.allPhotos', { total: urls.length })}
            onPress={() => navigation.navigate('Portfolio', { urls })}
          />
        )
      }
    >
      <PortfolioGrid urls={urls} maxCount={COLUMN_COUNT} />
    </Section>
  );
}

function PortfolioGrid({ urls, maxCount }: { urls: string[]; maxCount?: number }) {
  return (
    <Row wrap style={styles.grid}>
      {urls.slice(0, maxCount).map((url, index) => (
        <View key={url} style={styles.cell}>
          <PhotoLink urls={urls} index={index} style={styles.photo} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radius.photo },
});
