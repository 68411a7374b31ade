/** A 16 by 8 gradient. */
export const TINY_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCAAIABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAWEAEBAQAAAAAAAAAAAAAAAAAAFWL/xAAVAQEBAAAAAAAAAAAAAAAAAAACA//EABgRAAIDAAAAAAAAAAAAAAAAAAABAhIT/9oADAMBAAIRAxEAPwCuRkkZAKInnE//2Q==',
  'base64',
);

export const HOME = 'GPS 12.9716N 77.5946E';

/** The same picture with its place in an EXIF segment, in a comment and after its end. */
export function withLocation(jpeg: Buffer): Buffer {
  const segment = (marker: number, text: string) =>
    Buffer.concat([Buffer.from([0xff, marker, 0, text.length + 2]), Buffer.from(text)]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    segment(0xe1, `Exif\0\0${HOME}`),
    segment(0xfe, HOME),
    jpeg.subarray(2),
    Buffer.from(HOME),
  ]);
}

export const PHOTO = withLocation(TINY_JPEG).toString('base64');
