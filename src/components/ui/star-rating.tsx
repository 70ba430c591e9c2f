import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, iconSizes, sizes } from '@/constants/theme';
import { formatCount } from '@/utils/numbers';

const RATINGS = [1, 2, 3, 4, 5];
const RATING_LABELS = ['Tap a star', 'Poor', 'Not great', 'Okay', 'Good', 'Excellent'];

interface StarRatingInputProps {
  label: string;
  /** From 1 to 5, or 0 before a choice. */
  value: number;
  onChange: (value: number) => void;
}

export function StarRatingInput({ label, value, onChange }: StarRatingInputProps) {
  return (
    <Column align="center">
      <Row role="radiogroup" aria-label={label} gap="xs">
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            label={formatCount(rating, 'star')}
            aria-checked={rating === value}
            style={styles.target}
            onPress={() => onChange(rating)}
          >
            <RatingStar isFilled={rating <= value} size={iconSizes.illustration} />
          </Touchable>
        ))}
      </Row>
      <Text variant="small" weight="medium" color="textSecondary">
        {RATING_LABELS[value]}
      </Text>
    </Column>
  );
}

export function StarRating({ value }: { value: number }) {
  return (
    <Row accessible role="img" aria-label={`Rated ${value} out of 5`} gap="xs">
      {RATINGS.map((rating) => (
        <RatingStar key={rating} isFilled={rating <= value} size={iconSizes.medium} />
      ))}
    </Row>
  );
}

function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <View aria-hidden>
      <Star
        size={size}
        strokeWidth={1.5}
        color={isFilled ? colors.warning : colors.textSecondary}
        fill={isFilled ? colors.progressDue : 'none'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
