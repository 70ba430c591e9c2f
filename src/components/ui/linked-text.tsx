import { tokenize } from 'linkifyjs';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/ui/text';
import { openLink } from '@/utils/navigation';

const OPENABLE_URL = /^(https?|mailto):/i;

/** A user's text, with its web and mail addresses tappable. */
export function LinkedText({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text selectable {...props}>
      {tokenize(children).map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !OPENABLE_URL.test(url)) return token.toString();
        return (
          <Text
            key={index}
            role="link"
            variant={props.variant}
            weight="semibold"
            color={props.color === 'textOnDark' ? 'primary' : 'success'}
            style={styles.link}
            onPress={() => openLink(url)}
          >
            {token.toString()}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
