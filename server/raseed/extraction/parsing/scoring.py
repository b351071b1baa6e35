"""Turns the evidence for each candidate value into a choice and a confidence.

Each field module names its kinds of evidence and gives them weights. A candidate's score is the
sum of its weights. Its confidence is the softmax of that score among all candidates and the
alternative that none is right, so both weak evidence and a strong competitor lower it.
"""

import math
from collections.abc import Mapping, Set
from dataclasses import dataclass
from typing import Generic, TypeVar

from raseed.extraction.result import MIN_PREFILL_CONFIDENCE

Value = TypeVar("Value")

# A candidate without a competitor needs a score of 2.5 for the prefill confidence of 0.6.
NO_CANDIDATE_SCORE = 2.0
MAX_PRINT_CONFIDENCE = 0.98
ARITHMETIC_EVIDENCE = frozenset({"sum", "cash_minus_change"})


@dataclass(frozen=True)
class FieldValue(Generic[Value]):
    value: Value
    confidence: float
    evidence: tuple[str, ...]

    @property
    def is_confident(self) -> bool:
        return self.confidence >= MIN_PREFILL_CONFIDENCE

    @property
    def is_verified(self) -> bool:
        """Whether other printed amounts add up to this one, which rules out a misreading."""
        return not ARITHMETIC_EVIDENCE.isdisjoint(self.evidence)


def select_candidate(
    evidence_by_value: Mapping[Value, Set[str]], weights: Mapping[str, float]
) -> FieldValue[Value] | None:
    """Return the candidate with the highest score; the first one wins a tie."""
    if not evidence_by_value:
        return None
    best_value = max(
        evidence_by_value, key=lambda value: sum_weights(evidence_by_value[value], weights)
    )
    return score_candidate(best_value, evidence_by_value, weights)


def score_candidate(
    value: Value, evidence_by_value: Mapping[Value, Set[str]], weights: Mapping[str, float]
) -> FieldValue[Value]:
    evidence = evidence_by_value[value]
    scores = (sum_weights(names, weights) for names in evidence_by_value.values())
    denominator = sum(math.exp(score) for score in (*scores, NO_CANDIDATE_SCORE))
    confidence = min(math.exp(sum_weights(evidence, weights)) / denominator, MAX_PRINT_CONFIDENCE)
    return FieldValue(value, confidence, tuple(sorted(evidence)))


def get_confident_value(field: FieldValue[Value] | None) -> Value | None:
    return field.value if field and field.is_confident else None


def sum_weights(evidence: Set[str], weights: Mapping[str, float]) -> float:
    return math.fsum(weights[name] for name in evidence)


def collect_evidence(**conditions: bool) -> set[str]:
    """Return the names of the `conditions` that are true."""
    return {name for name, is_true in conditions.items() if is_true}
