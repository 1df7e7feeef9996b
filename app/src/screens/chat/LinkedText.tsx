import { StyleSheet } from 'react-native';

import { Text } from '../../components/primitives/Text';
import type { ColorName } from '../../theme/colors';
import { splitTextAtLinks } from './textSegments';
import { useOpenWebLink } from './useOpenWebLink';

interface LinkedTextProps {
  text: string;
  color: ColorName;
  /** A link captures its touches, so a long press on it does not reach the parent. */
  onLongPress: () => void;
}

export function LinkedText({ text, color, onLongPress }: LinkedTextProps) {
  const openWebLink = useOpenWebLink();

  return (
    <Text color={color}>
      {splitTextAtLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color={color}
            onPress={() => openWebLink(url)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
