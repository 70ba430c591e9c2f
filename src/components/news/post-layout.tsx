import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoScreen } from '@/components/layout/photo-screen';
import type { ScreenProps } from '@/components/layout/screen';
import { Photo } from '@/components/media/photo';
import { PhotoViewer } from '@/components/media/photo-viewer';
import { KIND_ICONS, type Post } from '@/components/news/post';
import { Touchable } from '@/components/ui/touchable';
import { useDisclosure } from '@/hooks/use-disclosure';

export const POST_NOT_FOUND = {
  title: 'This post has been removed',
  message: 'It was taken down by the community team.',
};

interface PostLayoutProps extends Pick<ScreenProps, 'action' | 'footer' | 'query'> {
  post: Post;
  children: ReactNode;
}

/** A post's cover under a panel. The cover opens full screen. */
export function PostLayout({ post, children, ...screenProps }: PostLayoutProps) {
  const viewer = useDisclosure();
  const photo = (
    <Photo
      fileKey={post.coverKey}
      isFullSize
      fallbackIcon={KIND_ICONS[post.kind]}
      style={styles.fill}
    />
  );
  return (
    <PhotoScreen
      {...screenProps}
      title={post.title}
      hero={
        post.coverKey ? (
          <Touchable label="View photo" style={styles.fill} onPress={viewer.open}>
            {photo}
          </Touchable>
        ) : (
          photo
        )
      }
    >
      {children}
      {viewer.isOpen && post.coverKey && (
        <PhotoViewer fileKeys={[post.coverKey]} onClose={viewer.close} />
      )}
    </PhotoScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
