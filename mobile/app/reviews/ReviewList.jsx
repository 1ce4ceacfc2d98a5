import { Fragment } from 'react';

import Divider from '../../components/Divider';
import ReviewEntry from './ReviewEntry';

/** @param {{reviews: import('../../services/api/schema').ReviewSummary[]}} props */
export default function ReviewList({ reviews }) {
  return reviews.map((review, index) => (
    <Fragment key={review.id}>
      {index > 0 ? <Divider /> : null}
      <ReviewEntry review={review} />
    </Fragment>
  ));
}
