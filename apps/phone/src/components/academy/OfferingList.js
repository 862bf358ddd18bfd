import PagedList from '../layout/PagedList';
import OfferingCard from './OfferingCard';

const renderOffering = ({ item }) => <OfferingCard offering={item} />;

export default function OfferingList(props) {
  return <PagedList renderItem={renderOffering} skeleton={{ height: 132 }} {...props} />;
}
