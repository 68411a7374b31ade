export type PhotoErrorCode =
  'photo_too_large' | 'photo_not_image' | 'photo_count' | 'photo_camera_denied';
