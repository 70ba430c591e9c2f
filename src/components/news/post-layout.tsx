import { type ReactNode } from 'react';

import { PhotoScreen } from '@/components/layout/photo-screen';
import type { ScreenProps } from '@/components/layout/screen';
import { CoverPhoto } from '@/components/media/cover-photo';
import { KIND_ICONS, type Post } from '@/components/news/post';

export const POST_NOT_FOUND = {
  title: 'This post has been removed',
  message: 'It was taken down by the community team.',
};

interface PostLayoutProps extends Pick<ScreenProps, 'action' | 'footer' | 'query'> {
  post: Post;
  children: ReactNode;
}

export function PostLayout({ post, ...screenProps }: PostLayoutProps) {
  return (
    <PhotoScreen
      {...screenProps}
      title={post.title}
      hero={<CoverPhoto fileKey={post.coverKey} fallbackIcon={KIND_ICONS[post.kind]} />}
    />
  );
}
