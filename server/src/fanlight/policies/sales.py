from enum import StrEnum, auto

from fanlight.core.errors import ErrorCode, Refusal, list_allowed_actions
from fanlight.models.accounts import PartyRole
from fanlight.models.pull_out_marks import PullOutMark
from fanlight.models.sales import Sale, SaleStatus


class SaleAction(StrEnum):
    UPDATE = auto()
    CANCEL = auto()
    MARK_SOLD = auto()
    MARK_PULL_OUT = auto()


def check_in_progress(sale: Sale) -> Refusal:
    return None if sale.status is SaleStatus.IN_PROGRESS else ErrorCode.SALE_NOT_IN_PROGRESS


def check_mark(sale: Sale, existing_mark: PullOutMark | None) -> Refusal:
    if existing_mark is not None:
        return ErrorCode.MARK_EXISTS
    if sale.status is SaleStatus.COMPLETED or sale.pulled_out_role is PartyRole.SELLER:
        return ErrorCode.MARK_NOT_ALLOWED
    return ErrorCode.MARK_NOT_ALLOWED if sale.buyer.deleted_at else None


def list_sale_actions(sale: Sale, role: PartyRole, mark: PullOutMark | None) -> list[SaleAction]:
    refusals = {
        SaleAction.UPDATE: check_in_progress(sale),
        SaleAction.CANCEL: check_in_progress(sale),
    }
    if role is PartyRole.SELLER:
        refusals[SaleAction.MARK_SOLD] = check_in_progress(sale)
        refusals[SaleAction.MARK_PULL_OUT] = check_mark(sale, mark)
    return list_allowed_actions(refusals)
