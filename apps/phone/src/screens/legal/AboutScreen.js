import { version } from '../../../package.json';
import DocumentScreen from '../../components/legal/DocumentScreen';

const getSections = ({ operatorName, supportEmail }) => [
  {
    heading: `Teeward ${version}`,
    paragraphs: [
      'Find golf partners, join and host rounds, book lessons, and buy and sell gear.',
      `Run by ${operatorName} (${supportEmail}).`,
    ],
  },
  {
    heading: 'Place names',
    paragraphs: ['Towns and regions come from GeoNames (geonames.org), under the CC BY 4.0 licence (creativecommons.org/licenses/by/4.0). We have added a few golf destinations.'],
  },
  {
    heading: 'Maps',
    paragraphs: ['Made with Natural Earth (naturalearthdata.com), whose map data is in the public domain.'],
  },
];

export default function AboutScreen() {
  return <DocumentScreen title="About" getSections={getSections} />;
}
