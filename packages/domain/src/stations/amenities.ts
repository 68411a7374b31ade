import { tagPolicy } from '../policy';
import { amenities, type Amenity, type Station } from './model';

/** The amenities that a driver can report after a paid visit. */
export const visitTags = ['restroom', 'food', 'lighting', 'easy_access'] as const;
export type VisitTag = (typeof visitTags)[number];

/** Those from the station's source, its staff and drivers, without repeats. */
export function listAmenities(
  station: Pick<Station, 'amenities' | 'addedAmenities' | 'taggedAmenities'>,
): Amenity[] {
  const lists = [station.amenities, station.addedAmenities, station.taggedAmenities];
  return amenities.filter((amenity) => lists.some((list) => list?.includes(amenity)));
}

/** The tags that enough drivers agree on. `tagLists` has one list per driver. */
export function getAgreedTags(tagLists: VisitTag[][]): VisitTag[] {
  return visitTags.filter((tag) => {
    const driverCount = tagLists.filter((tags) => tags.includes(tag)).length;
    return driverCount > 0 && driverCount / tagLists.length >= tagPolicy.minShare;
  });
}
