export interface ModelHold {
  /** The id of the real hold. */
  id: string;
  payerId: string;
  amount: number;
  isOpen: boolean;
  isFrozen: boolean;
  /** What the payee received when the hold was resolved. */
  paidAmount: number;
  /** What disputes have since returned to the payer. */
  reversedAmount: number;
}

/**
 * What the wallets should contain. It shares no code with the ledger, and keeps one signed number
 * per user where the ledger keeps an available balance and a debt.
 */
export class BalanceModel {
  readonly holds: ModelHold[] = [];
  /** Money that came in through the gateway, less money that went out. */
  externalTotal = 0;
  private readonly netBalances = new Map<string, number>();

  getNetBalance(userId: string): number {
    return this.netBalances.get(userId) ?? 0;
  }

  getWallet(userId: string): {available: number; held: number; debt: number} {
    const netBalance = this.getNetBalance(userId);
    const held = this.holds
      .filter(hold => hold.isOpen && hold.payerId === userId)
      .reduce((total, hold) => total + hold.amount, 0);
    return {available: Math.max(0, netBalance), held, debt: Math.max(0, -netBalance)};
  }

  /** A negative `amount` leaves the system. */
  addExternalMoney(userId: string, amount: number): void {
    this.changeBalance(userId, amount);
    this.externalTotal += amount;
  }

  createHold(id: string, payerId: string, amount: number): ModelHold {
    const hold = {
      id,
      payerId,
      amount,
      isOpen: true,
      isFrozen: false,
      paidAmount: 0,
      reversedAmount: 0,
    };
    this.changeBalance(payerId, -amount);
    this.holds.push(hold);
    return hold;
  }

  /** Pays `paidAmount` to the payee and the rest to the payer. A frozen hold stays as it is. */
  settleHold(hold: ModelHold, payeeId: string | undefined, paidAmount: number): void {
    if (!hold.isFrozen) {
      Object.assign(hold, {isOpen: false, paidAmount});
      this.changeBalance(payeeId, paidAmount);
      this.changeBalance(hold.payerId, hold.amount - paidAmount);
    }
  }

  getDisputedAmount(hold: ModelHold): number {
    return hold.isOpen ? hold.amount : hold.paidAmount - hold.reversedAmount;
  }

  decideDispute(hold: ModelHold, payeeId: string | undefined, refundAmount: number): void {
    hold.isFrozen = false;
    if (hold.isOpen) {
      this.settleHold(hold, payeeId, hold.amount - refundAmount);
    } else {
      hold.reversedAmount += refundAmount;
      this.changeBalance(payeeId, -refundAmount);
      this.changeBalance(hold.payerId, refundAmount);
    }
  }

  private changeBalance(userId: string | undefined, change: number): void {
    if (userId !== undefined) {
      this.netBalances.set(userId, this.getNetBalance(userId) + change);
    }
  }
}
