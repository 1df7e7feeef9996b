import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../store/hooks';
import { createStyles } from '../../theme/createStyles';
import { duration, radius, SCREEN_PADDING, size, spacing } from '../../theme/tokens';
import { FavoriteButton } from '../cards/FavoriteButton';
import { getVisibleData, type QueryResult, QueryState } from '../feedback/QueryState';
import { SkeletonBlock } from '../feedback/Skeleton';
import { ActionBar } from '../layout/ActionBar';
import { BackButton } from '../layout/BackButton';
import { Screen } from '../layout/Screen';
import { usePullToRefresh } from '../layout/usePullToRefresh';
import { PhotoGallery } from '../photos/PhotoGallery';
import { PhotoStatusBar } from '../photos/PhotoStatusBar';
import { Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { MenuButton, type MenuItems } from '../sheets/MenuSheet';
import { getListingContent, type ProfileListing } from './listingContent';
import { ListingCover } from './ListingCover';

const HEADER_HEIGHT = size.touchTarget + 2 * spacing.sm;

interface ListingDetailStateProps<Listing> {
  query: QueryResult<Listing>;
  /** Renders a ListingDetailLayout. */
  children: (listing: Listing) => ReactNode;
}

/** The root of a listing's screen, which shows the loading, error and unavailable states. */
export function ListingDetailState<Listing>({ query, children }: ListingDetailStateProps<Listing>) {
  const styles = useStyles();
  const hasListing = getVisibleData(query) !== undefined;
  const content = (
    <QueryState query={query} skeleton={<ListingSkeleton />}>
      {children}
    </QueryState>
  );

  if (!hasListing && query.error && !query.isFetching) return <Screen>{content}</Screen>;
  return (
    <View style={styles.screen}>
      {!hasListing && <FloatingHeader />}
      {content}
    </View>
  );
}

type ListingDetailLayoutProps = PropsWithChildren<{
  listing: ProfileListing;
  menuItems: MenuItems;
  /** The content of the action bar. */
  actions?: ReactNode;
  onRefresh: () => unknown;
}>;

/** Shows the photos and the title of `listing`, and `children` below them. */
export function ListingDetailLayout({
  listing,
  menuItems,
  actions,
  onRefresh,
  children,
}: ListingDetailLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOwner = useAccount().id === listing.ownerId;
  const refreshProps = usePullToRefresh(onRefresh);
  const { title, category, photos } = getListingContent(listing);
  const hasPhotos = photos.length > 0;
  const coverHeight = useCoverHeight(hasPhotos);
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const coverScrollRange = coverHeight - radius.sheet - HEADER_HEIGHT - insets.top;

  return (
    <>
      {hasPhotos && !isCoverHidden && <PhotoStatusBar />}
      <FloatingHeader title={isCoverHidden ? title : undefined}>
        {!isOwner && <FavoriteButton listingId={listing.id} />}
        <MenuButton items={menuItems} variant="onPhoto" />
      </FloatingHeader>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverHidden(nativeEvent.contentOffset.y > coverScrollRange)
        }
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
        contentContainerStyle={{ paddingBottom: actions ? 0 : insets.bottom }}
      >
        {hasPhotos ? (
          <PhotoGallery key={photos.join()} urls={photos} height={coverHeight} />
        ) : (
          <ListingCover
            url={null}
            category={category}
            photoSize="medium"
            iconSize={64}
            style={{ height: coverHeight }}
          />
        )}
        <View style={styles.sheet}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </View>
      </ScrollView>
      {actions && <ActionBar>{actions}</ActionBar>}
    </>
  );
}

function useCoverHeight(hasPhotos: boolean): number {
  return Math.round(useWindowDimensions().height * (hasPhotos ? 0.41 : 0.3));
}

/** The back button and `children` above the cover. With a `title` it gets a background. */
function FloatingHeader({ title, children }: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const transitionDuration = useReducedMotion() ? 0 : duration.medium;

  return (
    <Row gap="sm" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View
        style={[
          styles.headerBackground,
          { opacity: title ? 1 : 0, transitionProperty: 'opacity', transitionDuration },
        ]}
      />
      <BackButton variant="onPhoto" />
      <Text aria-hidden variant="bodyStrong" numberOfLines={1} fill>
        {title}
      </Text>
      {children}
    </Row>
  );
}

function ListingSkeleton() {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.coverSkeleton, { height: useCoverHeight(true) }]} />
      <View style={styles.sheet}>
        <SkeletonBlock width="80%" height={30} />
        <SkeletonBlock width="55%" />
        <SkeletonBlock height={72} />
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  header: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  headerBackground: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  coverSkeleton: { backgroundColor: colors.surfaceMuted },
  sheet: {
    gap: spacing.md,
    marginTop: -radius.sheet,
    padding: SCREEN_PADDING,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
