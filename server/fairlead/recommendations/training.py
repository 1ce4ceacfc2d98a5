"""Fits weights on earlier examples, and compares them with the current weights on later ones."""

from typing import NamedTuple

from fairlead.recommendations.examples import Example
from fairlead.recommendations.features import Features
from fairlead.recommendations.scorer import INITIAL_WEIGHTS, calculate_score

TRAINING_SHARE = 0.8
# Each period needs this many hires, and this many applications without one.
MIN_TRAINING_CLASS_SIZE = 100
MIN_HELD_OUT_CLASS_SIZE = 25


class Split(NamedTuple):
    training: list[Example]
    held_out: list[Example]


class FitResult(NamedTuple):
    weights: Features
    fitted_auc: float
    current_auc: float


def split_examples(examples: list[Example]) -> Split:
    """Hold out the latest of the chronological `examples`. No job has examples in both periods."""
    split_index = int(len(examples) * TRAINING_SHARE)
    held_out = examples[split_index:]
    held_out_job_ids = {example.job_id for example in held_out}
    return Split(
        [example for example in examples[:split_index] if example.job_id not in held_out_job_ids], held_out
    )


def count_smaller_class(examples: list[Example]) -> int:
    hire_count = sum(example.hired for example in examples)
    return min(hire_count, len(examples) - hire_count)


def has_enough_data(split: Split) -> bool:
    return (
        count_smaller_class(split.training) >= MIN_TRAINING_CLASS_SIZE
        and count_smaller_class(split.held_out) >= MIN_HELD_OUT_CLASS_SIZE
    )


def fit_weights(examples: list[Example]) -> Features:
    """Fit a multiple of the initial weights, plus a regularized correction per feature.

    Applicants select themselves: nearly all hold the job's role, for example. Regularizing toward zero
    would erase the weight of such a feature, although the picks depend on it.
    """
    # Imported on use: scikit-learn takes seconds to load and stays in memory.
    from sklearn.linear_model import LogisticRegression

    rows = [(calculate_score(example.features, INITIAL_WEIGHTS), *example.features) for example in examples]
    model = LogisticRegression(max_iter=1000).fit(rows, [example.hired for example in examples])
    scale, *corrections = model.coef_[0].tolist()
    return Features._make(
        scale * weight + correction for weight, correction in zip(INITIAL_WEIGHTS, corrections, strict=True)
    )


def measure_auc(examples: list[Example], weights: Features) -> float:
    """Return the probability that `weights` rank a hire above an application without one."""
    from sklearn.metrics import roc_auc_score

    scores = [calculate_score(example.features, weights) for example in examples]
    return float(roc_auc_score([example.hired for example in examples], scores))


def fit_and_compare(split: Split, current_weights: Features) -> FitResult:
    weights = fit_weights(split.training)
    return FitResult(
        weights, measure_auc(split.held_out, weights), measure_auc(split.held_out, current_weights)
    )
