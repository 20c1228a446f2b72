"""`python -m dev.seed`: creates the test logins, then draws their diaries on the first run."""

import django

if __name__ == "__main__":
    django.setup()

    from dev.seed.accounts import describe_logins, seed_accounts
    from dev.seed.diaries import seed_diaries

    users = seed_accounts()
    print(describe_logins(), flush=True)
    seed_diaries(users)
