from collections.abc import Iterator
from itertools import product

from dev.demo.context import DemoContext

# Disjoint from the given names of the users and of the featured doctors.
GIVEN_NAMES = """
Abhay Aditi Ajay Akhila Amit Ananya Anil Aparna Ashok Bhavana Chetan Deepak Divya Faisal Gautam Geeta Girish
Harini Harish Jacob Jaya Kavita Lakshmi Madhav Mahesh Malini Manoj Maria Mohan Nandini Naveen Nisha Pooja
Prakash Radhika Rajesh Ramya Ravi Rekha Rohan Sameer Sanjay Shalini Shreya Sunil Suresh Swati Tara Uma Varun
Vidya Vinay Yusuf Zoya
"""
FAMILY_NAMES = """
Acharya Agarwal Ahmed Banerjee Chandra D'Souza Deshpande Fernandes George Gupta Jain Joshi Khan Krishnan
Kulkarni Kumar Mathew Mukherjee Murthy Naidu Naik Narayan Pai Pillai Prabhu Prasad Raghavan Reddy Sastry
Shah Shenoy Singh Srinivasan Subramaniam Varma Venkatesh
"""
BUSINESS_NAMES = """
Aarogya Amrutha Ashraya Banyan Cauvery Chinmaya Greenfield Gulmohar Hillside Jacaranda Jeevan Lotus Nandi
Neem Parkside Prerana Samarth Sandalwood Sanjeevini Shanti Silver Spandana Sunrise Tulsi Vaibhav
"""


def generate_doctor_names(context: DemoContext) -> Iterator[str]:
    """Return distinct names in random order."""
    names = [f"Dr. {given} {family}" for given, family in product(GIVEN_NAMES.split(), FAMILY_NAMES.split())]
    context.random.shuffle(names)
    return iter(names)


def draw_business_names(context: DemoContext, business_types: list[str], name_count: int) -> list[str]:
    """Return `name_count` distinct names such as "Lotus Pharmacy"."""
    prefixes = context.random.sample(BUSINESS_NAMES.split(), name_count)
    return [f"{prefix} {context.random.choice(business_types)}" for prefix in prefixes]
