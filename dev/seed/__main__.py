"""`python -m dev.seed accounts` creates the test logins. `diaries` draws their entries."""

import argparse

import django

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("part", choices=["accounts", "diaries"])
    part = parser.parse_args().part
    django.setup()

    from dev.seed.accounts import describe_logins, seed_accounts
    from dev.seed.diaries import seed_diaries

    users = seed_accounts()
    if part == "accounts":
        print(describe_logins())
    else:
        seed_diaries(users)
