import { Fragment } from 'react';

import Divider from '../../components/Divider';
import ReviewItem from './ReviewItem';

/** @param {{reviews: import('../../services/api/schema').ReviewSummary[]}} props */
export default function ReviewItems({ reviews }) {
  return reviews.map((review, index) => (
    <Fragment key={review.id}>
      {index > 0 ? <Divider /> : null}
      <ReviewItem review={review} />
    </Fragment>
  ));
}
