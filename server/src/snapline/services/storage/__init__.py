"""Operations on all of media storage, which the command line runs."""
