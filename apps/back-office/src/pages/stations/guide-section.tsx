import { amenities, type Amenity, type Station } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout';
import { Property, PropertyList } from '../../components/lists';
import { EditButton } from '../../forms/action';
import { CheckboxGroupField } from '../../forms/choice-fields';
import { LocalTextField } from '../../forms/text-fields';

/** What staff and drivers add to a site's details. A network's feed never overwrites it. */
export function GuideSection({ station }: { station: Station }) {
  const { t } = useTranslation();
  const { id: stationId, source, addedAmenities = [], taggedAmenities = [], directions } = station;
  if (source === 'listed') return null;
  const getLabel = (amenity: Amenity) => t(`terms.amenities.${amenity}`);
  const formatList = (list: Amenity[]) =>
    list.map(getLabel).join(', ') || t('siteReports.guide.none');
  return (
    <Section
      title={t('siteReports.guide.title')}
      actions={
        <EditButton
          isRoutine
          request="staff.station.describe"
          title={t('siteReports.guide.edit')}
          description={t('siteReports.guide.description')}
          defaultValues={{ stationId, addedAmenities, directions: directions ?? {} }}
        >
          <LocalTextField
            isOptional
            isMultiline
            name="directions"
            label={t('siteReports.guide.directions')}
          />
          {source === 'network' && (
            <CheckboxGroupField
              name="addedAmenities"
              label={t('siteReports.guide.addedAmenities')}
              options={amenities}
              getLabel={getLabel}
            />
          )}
        </EditButton>
      }
    >
      <PropertyList>
        <Property label={t('siteReports.guide.directions')}>
          {directions?.en ?? t('siteReports.guide.none')}
        </Property>
        {source === 'network' && (
          <Property label={t('siteReports.guide.addedAmenities')}>
            {formatList(addedAmenities)}
          </Property>
        )}
        <Property label={t('siteReports.guide.taggedAmenities')}>
          {formatList(taggedAmenities)}
        </Property>
      </PropertyList>
    </Section>
  );
}
